"""An encoder and a decoder for a JSONField that holds large documents. orjson is several times faster than `json`."""

import json

import orjson


class OrjsonEncoder(json.JSONEncoder):
    def encode(self, o: object) -> str:
        return orjson.dumps(o).decode()


class OrjsonDecoder(json.JSONDecoder):
    def decode(self, s: str, _w: object = None) -> object:
        return orjson.loads(s)
