from importlib import import_module

from django.apps import AppConfig


class ApiConfig(AppConfig):
    name = "rallybook.api"

    def ready(self) -> None:
        # drf-spectacular registers an extension when its class is defined.
        import_module("rallybook.api.schema")
