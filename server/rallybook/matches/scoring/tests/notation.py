"""Parses the log and score notation of test/scoring-vectors.json, which docs/scoring.md describes."""

import re


def _parse_token(token):
    name, *arguments = token.split(":")
    if name == "undo":
        return [{"type": "undo"}]
    if name == "end":
        return [{"type": "periodEnd"}]
    if arguments:
        server_number = {"serverNumber": int(arguments[1])} if len(arguments) > 1 else {}
        return [{"type": name, "side": arguments[0], **server_number}]
    sides, _, value = name.partition("+")
    return [{"type": "point", "side": side, "pointValue": int(value or 1)} for side in sides]


def parse_log(log):
    events = []
    for word in log.split():
        token, _, count = word.partition("*")
        events += _parse_token(token) * int(count or 1)
    return events


def parse_score(options, score):
    sets = []
    for index, groups in enumerate(re.findall(r"(-?\d+)-(\d+)(?:\((\d+)-(\d+)\))?", score)):
        numbers = [int(digits or 0) for digits in groups]
        values = numbers if options["kind"] == "sets" else [0, 0, *numbers[:2]]
        fields = dict(zip(["gamesA", "gamesB", "pointsA", "pointsB"], values, strict=True))
        sets.append({"index": index, **fields, "tiebreak": bool(groups[2])})
    return sets
