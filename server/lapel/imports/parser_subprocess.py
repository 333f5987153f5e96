"""The program that `call_in_subprocess` runs.

It reads a pickled function from stdin, and writes its pickled result or exception to stdout.
"""

import pickle
import sys
from contextlib import redirect_stdout

from lapel.imports.limits import MEGABYTE
from lapel.subprocesses import limit_resources

# The worker has to hold the result. A workbook stores a repeated string only once.
MAX_OUTPUT_BYTES = 100 * MEGABYTE


def compute_outcome() -> object:
    function = pickle.load(sys.stdin.buffer)
    try:
        # openpyxl prints some of its diagnostics.
        with redirect_stdout(sys.stderr):
            return function()
    except MemoryError:
        raise
    except Exception as error:
        return error


def main() -> None:
    limit_resources()
    output = pickle.dumps(compute_outcome())
    if len(output) > MAX_OUTPUT_BYTES:
        raise MemoryError(f"The output has {len(output)} bytes, more than {MAX_OUTPUT_BYTES}")
    sys.stdout.buffer.write(output)


if __name__ == "__main__":
    main()
