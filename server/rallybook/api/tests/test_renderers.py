from datetime import UTC, datetime
from uuid import uuid4

import pytest
from django.utils.translation import gettext_lazy
from rest_framework.renderers import JSONRenderer

from rallybook.api.renderers import OrjsonRenderer
from rallybook.common.choices import Sport


@pytest.mark.parametrize(
    "data",
    [
        None,
        {"id": uuid4()},
        {"at": datetime(2027, 1, 16, 10, tzinfo=UTC)},
        {"sport": Sport.TENNIS},
        {"message": gettext_lazy("Not found.")},
        {"name": "Zoë 🎾"},
    ],
    ids=["empty", "uuid", "datetime", "choice", "lazy string", "non-ASCII"],
)
def test_output_equals_that_of_the_default_renderer(data):
    assert OrjsonRenderer().render(data) == JSONRenderer().render(data)
