from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection


def run_concurrently(functions):
    """Call `functions` at once, each on its own database connection, and return their results in order.

    The test needs the `transactional_db` fixture, so that the threads see its rows.
    """
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=30)
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
