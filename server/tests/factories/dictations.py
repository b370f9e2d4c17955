from uuid import uuid4

from tests.dictation.recordings import build_silent_wav


def post_transcript(api_client, transcript="déplacement 40 euros", dictation_id=None):
    return api_client.post("/dictations", data={"id": str(dictation_id or uuid4()), "transcript": transcript})


def post_audio(api_client, content=None, dictation_id=None):
    files = {"audio": ("recording", build_silent_wav() if content is None else content)}
    return api_client.post("/dictations", data={"id": str(dictation_id or uuid4())}, files=files)


def get_dictation(api_client, dictation_id):
    return api_client.get(f"/dictations/{dictation_id}").json()


def list_amounts(dictation):
    return [(line["qty"], line["unit"], line["unitPriceHT"]) for line in dictation["lines"]]
