"""Who meets whom, as pure functions of the entrant count. Seeds and rounds start at 1, positions at 0."""

from typing import NamedTuple


class Pairing(NamedTuple):
    """A seed is None for a bye's missing opponent, and for the winner of a feeder that is still to be played."""

    round: int
    position: int
    seed_a: int | None
    seed_b: int | None
    is_bye: bool = False


def build_knockout(entrant_count: int) -> list[Pairing]:
    """Return every fixture of a bracket filled to a power of 2, by round. A seed with a bye is also in round 2."""
    round_count = (entrant_count - 1).bit_length()
    lines = _order_seeds(round_count)
    seed_pairs = [sorted(pair) for pair in zip(lines[::2], lines[1::2], strict=True)]
    previous_round = [
        Pairing(1, position, higher, lower if lower <= entrant_count else None, is_bye=lower > entrant_count)
        for position, (higher, lower) in enumerate(seed_pairs)
    ]
    pairings = list(previous_round)
    for round_number in range(2, round_count + 1):
        advanced = [feeder.seed_a if feeder.is_bye else None for feeder in previous_round]
        previous_round = [
            Pairing(round_number, position, *seeds)
            for position, seeds in enumerate(zip(advanced[::2], advanced[1::2], strict=True))
        ]
        pairings += previous_round
    return pairings


def get_feeder_keys(round_number: int, position: int) -> list[tuple[int, int]]:
    """Return the (round, position) of the knockout fixtures whose winners are sides A and B of the given one."""
    return [(round_number - 1, 2 * position + offset) for offset in (0, 1)] if round_number > 1 else []


def get_successor_key(round_number: int, position: int) -> tuple[int, int]:
    """Return the (round, position) of the knockout fixture that the winner of the given one plays next."""
    return round_number + 1, position // 2


def build_round_robin(entrant_count: int) -> list[Pairing]:
    """Return every fixture by round, using the circle method. With an odd count, one entrant rests each round."""
    circle = list(range(1, entrant_count + entrant_count % 2 + 1))
    half = len(circle) // 2
    pairings: list[Pairing] = []
    for round_number in range(1, len(circle)):
        seed_pairs = [sorted(pair) for pair in zip(circle[:half], reversed(circle[half:]), strict=True)]
        played_pairs = [(higher, lower) for higher, lower in seed_pairs if lower <= entrant_count]
        pairings += [Pairing(round_number, position, *seeds) for position, seeds in enumerate(played_pairs)]
        # Seed 1 is fixed. This direction of rotation makes seeds 1 and 2 meet in the last round.
        circle = [circle[0], circle[-1], *circle[1:-1]]
    return pairings


def _order_seeds(round_count: int) -> list[int]:
    """Return the seed on each line of the bracket, with seed 1 on the first line and seed 2 on the last."""
    lines = [1]
    for _ in range(round_count):
        seed_sum = 2 * len(lines) + 1
        lines = [
            line
            for index, seed in enumerate(lines)
            for line in ((seed_sum - seed, seed) if index % 2 else (seed, seed_sum - seed))
        ]
    return lines
