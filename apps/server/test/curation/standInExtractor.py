"""A yt-dlp plugin, which has to be Python. The stand-in platform answers in yt-dlp's own shape."""
from yt_dlp.extractor.common import InfoExtractor
from yt_dlp.utils import ExtractorError


class StandInIE(InfoExtractor):
    _VALID_URL = r'http://127\.0\.0\.1:\d+/(?:watch|channel)/(?P<id>[\w-]+)'

    def _real_extract(self, url):
        answer = self._download_json(url, self._match_id(url))
        if 'refusal' in answer:
            raise ExtractorError(answer['refusal'], expected=True)
        return answer
