import { type Draft, draftFor, type Drafts } from './drafts';

const BASIC_PHRASE_RANK = 1000;

/** Taught at school, beside those that Oxford marks as basic. No corpus here ranks phrases. */
const SCHOOL_PHRASES = new Set(
  `a couple of,a lot of,after all,all the time,as far as,as if,as long as,as well as,at all,at once,bring back,by the way,call back,
   calm down,can't help,carry on,carry out,change one's mind,cheer up,clean up,come back,come on,come out,come over,come true,come up with,
   cut off,do one's best,dress up,eat out,even if,even though,fall in love,fill in,find out,for example,for sure,from time to time,
   get along,get together,get up,get used to,give away,give back,give up,go ahead,go away,go on,go out,go over,had better,hand in,
   hand out,hold on,in fact,in other words,in spite of,keep in touch,keep on,look back,look out,look up,make a difference,make a living,
   make up one's mind,more or less,never mind,no longer,no matter,no way,on time,on one's own,on the other hand,pick up,point out,put away,
   put down,put off,put on,put up,right away,run away,run out,set up,slow down,so far,sooner or later,stay up,take a break,take a look,
   take away,take care of,take it easy,take off,take out,take part in,take turns,thanks to,think over,throw away,try on,turn around,
   turn into,turn off,turn on,use up,wake up,watch out,work on,work out,would rather,write down,
   a bit,a couple,a few,a little,a lot,have to,going to,supposed to,used to,kind of,sort of,right now,all right,get off,get on,so that,go down,go up,
   go back,get back,get out,well done,look at,look like,feel like,sound like,take care,take part,next to,such as,number one,real life,fast food,
   hot dog,computer game,black and white,in front of,one by one,step by step,again and again,at the same time,in the middle of,as a result,on the way,
   by hand,by oneself,at last,all over,and so on,first of all,for free,from now on,once again,depend on,hear of,take a picture,stand up,spare time,
   sit down,on top of,get into,go with,manage to,happen to,in charge of,along with,excuse me`.split(/,\s*/),
);

/** ECDICT also lists free word groups and misprints such as "man date", so only its common phrases are sought. */
function isSoughtInLines(drafts: Drafts, { key, headword, isCurated, isCommon }: Draft): boolean {
  if (isCurated) return true;
  const isMisprint = (drafts.get(key.replace(' ', ''))?.spokenCount ?? 0) > 20;
  return (
    isCommon &&
    headword === key &&
    !isMisprint &&
    !/^(be|the|old|big|young|good|great|little|new|last) |\b(sth|sb)\b/.test(key)
  );
}

/** Files each phrase that lines are searched for under its first word, and gives it its words' phonetics. */
export function listPhrases(drafts: Drafts): void {
  const phrases = [...drafts.values()].filter(
    (draft) => draft.key.includes(' ') && isSoughtInLines(drafts, draft),
  );
  for (const draft of phrases) {
    const words = draft.key.split(' ');
    draftFor(drafts, words[0] ?? '').phrases.push({ phrase: draft.key, isSeparable: draft.isSeparable });
    if (draft.isBasic || SCHOOL_PHRASES.has(draft.key)) draft.rank = BASIC_PHRASE_RANK;

    const sounds = words.map((word) => (word === 'a' ? 'ə' : drafts.get(word)?.phonetic));
    if (sounds.every(Boolean)) draft.phonetic ||= sounds.join(' ');
  }
}
