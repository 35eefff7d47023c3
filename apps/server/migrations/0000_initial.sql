CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"display_name" text NOT NULL,
	"apple_refresh_token" text,
	"pro_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "activity_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"value" jsonb NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "activity_records_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "video_lines" (
	"video_id" text NOT NULL,
	"index" integer NOT NULL,
	"start_ms" integer NOT NULL,
	"end_ms" integer NOT NULL,
	"text_en" text NOT NULL,
	"text_zh" text,
	"zh_by_machine" boolean NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "video_lines_video_id_index_pk" PRIMARY KEY("video_id","index")
);
--> statement-breakpoint
CREATE TABLE "video_profiles" (
	"video_id" text PRIMARY KEY NOT NULL,
	"profile" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_terms" (
	"video_id" text PRIMARY KEY NOT NULL,
	"picked_at" timestamp (3) with time zone NOT NULL,
	"in_title" integer[] NOT NULL,
	"in_transcript" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "video_tracks" (
	"video_id" text PRIMARY KEY NOT NULL,
	"annotations" json NOT NULL,
	"key_words" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" text PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'live' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"category_id" text NOT NULL,
	"platform_video_id" text NOT NULL,
	"title" text NOT NULL,
	"title_zh" text DEFAULT '' NOT NULL,
	"title_zh_by_machine" boolean DEFAULT false NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	"reason_zh" text DEFAULT '' NOT NULL,
	"channel" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"media_key" text NOT NULL,
	"thumbnail_key" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"curated_at" timestamp (3) with time zone NOT NULL,
	"assessed_level" text NOT NULL,
	"level_override" text,
	"level" text GENERATED ALWAYS AS (coalesce(level_override, assessed_level)) STORED NOT NULL,
	"words_per_minute" integer,
	"licence" text NOT NULL,
	"credit" text NOT NULL,
	"source_url" text,
	"subtitle_revision" integer DEFAULT 1 NOT NULL,
	"is_starter" boolean DEFAULT false NOT NULL,
	"zh_by_machine" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "candidates" (
	"id" text PRIMARY KEY NOT NULL,
	"video_key" text NOT NULL,
	"source_id" text,
	"url" text,
	"category_id" text NOT NULL,
	"title" text NOT NULL,
	"channel" text,
	"licence" text,
	"status" text NOT NULL,
	"reason" text NOT NULL,
	"facts" jsonb,
	"score" integer,
	"choices" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"uploads" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"progress" text,
	"heartbeat_at" timestamp with time zone,
	"dropped_cues" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"stored_bytes" bigint DEFAULT 0 NOT NULL,
	"judged_at" timestamp with time zone NOT NULL,
	"picked_at" timestamp with time zone,
	"picked_as" text,
	"checked_at" timestamp with time zone,
	CONSTRAINT "candidates_video_key_unique" UNIQUE("video_key")
);
--> statement-breakpoint
CREATE TABLE "curation_runs" (
	"id" text PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"lines" text[] NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"url" text NOT NULL,
	"category_id" text NOT NULL,
	"enabled" boolean DEFAULT false NOT NULL,
	"permission" text,
	"scanned_at" timestamp with time zone,
	"last_error" text,
	CONSTRAINT "sources_url_unique" UNIQUE("url")
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"country" text NOT NULL,
	"draft" jsonb NOT NULL,
	"voice" jsonb NOT NULL,
	"illustration_key" text NOT NULL,
	"audio_keys" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patterns" (
	"number" integer PRIMARY KEY NOT NULL,
	"released_on" date NOT NULL,
	"draft" jsonb NOT NULL,
	"audio_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "podcast_episodes" (
	"date" date PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"script" jsonb NOT NULL,
	"passes" jsonb NOT NULL,
	"synthetic" boolean NOT NULL,
	"starter" text,
	CONSTRAINT "podcast_episodes_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"english_hash" text PRIMARY KEY NOT NULL,
	"text_zh" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vocab_books" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"entry_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vocab_checkpoints" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "vocab_checkpoints_user_id_version_pk" PRIMARY KEY("user_id","version")
);
--> statement-breakpoint
CREATE TABLE "vocab_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"word" text NOT NULL,
	"stage" smallint NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"known" boolean NOT NULL,
	"record" text NOT NULL,
	"corrections" text,
	CONSTRAINT "vocab_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_records" ADD CONSTRAINT "activity_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_lines" ADD CONSTRAINT "video_lines_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_profiles" ADD CONSTRAINT "video_profiles_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_terms" ADD CONSTRAINT "video_terms_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_tracks" ADD CONSTRAINT "video_tracks_video_id_videos_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."videos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "candidates" ADD CONSTRAINT "candidates_source_id_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."sources"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vocab_books" ADD CONSTRAINT "vocab_books_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vocab_checkpoints" ADD CONSTRAINT "vocab_checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vocab_entries" ADD CONSTRAINT "vocab_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "video_terms_in_title" ON "video_terms" USING gin ("in_title") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "video_terms_in_transcript" ON "video_terms" USING gin ("in_transcript") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "videos_by_pick" ON "videos" USING btree ("curated_at","id");--> statement-breakpoint
CREATE INDEX "videos_by_category" ON "videos" USING btree ("category_id","curated_at","id");--> statement-breakpoint
CREATE INDEX "videos_by_level" ON "videos" USING btree ("level","curated_at","id");--> statement-breakpoint
CREATE INDEX "candidates_status_judged_at_index" ON "candidates" USING btree ("status","judged_at");--> statement-breakpoint
CREATE INDEX "candidates_category_id_picked_at_index" ON "candidates" USING btree ("category_id","picked_at");--> statement-breakpoint
CREATE INDEX "vocab_entries_user_id_version_index" ON "vocab_entries" USING btree ("user_id","version");