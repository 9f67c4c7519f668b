"""The rows of every table, for the tests that call each route."""

import pkgutil
import re
from importlib import import_module

import pytest

from rallybook.api.tests.permissions import tables

TABLES = [import_module(f"{tables.__name__}.{module.name}") for module in pkgutil.iter_modules(tables.__path__)]
ROWS = [pytest.param(table.Scenario, case, id=f"{case.method} {case.url}") for table in TABLES for case in table.CASES]


def normalize_route(route):
    """Drop the query and the parameter names, so that a table's URL equals the pattern that it exercises."""
    return re.sub(r"<.+?>|\{.+?\}", "*", route.partition("?")[0]).strip("/")


def format_url(url, scenario):
    return re.sub(r"\{(.+?)\}", lambda field: f"{{0.{field[1]}}}".format(scenario), url)
