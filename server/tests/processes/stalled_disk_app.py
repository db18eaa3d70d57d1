import os
import threading

from tonecase.app import create_app


def create_stalled_disk_app():
    """Creates an app whose uploads block after writing their temporary file."""
    os.fsync = lambda _descriptor: threading.Event().wait()
    return create_app()
