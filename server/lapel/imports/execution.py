"""Keeps the computation of an import off the event loop, and bounds the parser's memory."""

import asyncio
import pickle
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from subprocess import TimeoutExpired
from typing import BinaryIO, TypeVar, TypeVarTuple, cast

from lapel.errors import TooLargeError
from lapel.imports.limits import MAX_FILE_MEGABYTES, MEGABYTE, validate_size
from lapel.imports.sheets import is_workbook
from lapel.subprocesses import MAX_MEMORY_GIGABYTES, TIMEOUT_SECONDS, run_module

ResultT = TypeVar("ResultT")
ArgumentsT = TypeVarTuple("ArgumentsT")

# Parsed text takes at most 100 times its size, and starting a subprocess takes half a second.
MAX_IN_PROCESS_TEXT_BYTES = 2 * MEGABYTE

import_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="import")


class FileTooComplexError(TooLargeError):
    def __init__(self) -> None:
        message = (
            f"This file is too complex to read in {TIMEOUT_SECONDS // 60} minutes with "
            f"{MAX_MEMORY_GIGABYTES} GB of memory. Remove unused sheets and columns, or split it."
        )
        super().__init__("file_too_complex", message, field="file")


async def run_in_import_thread(
    function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(import_executor, function, *arguments)


def call_in_subprocess(function: Callable[[], ResultT]) -> ResultT:
    try:
        process = run_module("lapel.imports.parser_subprocess", stdin=pickle.dumps(function))
    except TimeoutExpired:
        raise FileTooComplexError from None
    # A failed allocation ends the subprocess with a traceback or with a signal.
    if process.returncode != 0:
        raise FileTooComplexError
    outcome = pickle.loads(process.stdout)
    if isinstance(outcome, Exception):
        raise outcome
    return cast(ResultT, outcome)


async def parse_file(
    parser: Callable[[bytes, *ArgumentsT], ResultT], source: BinaryIO, *arguments: *ArgumentsT
) -> ResultT:
    """Call `parser` with the content of `source` and `arguments`, which must be picklable."""
    content = await run_in_import_thread(source.read, MAX_FILE_MEGABYTES * MEGABYTE + 1)
    validate_size(len(content), MAX_FILE_MEGABYTES)
    parse_content = partial(parser, content, *arguments)
    # A workbook of 500 KB can make openpyxl allocate gigabytes.
    if is_workbook(content) or len(content) > MAX_IN_PROCESS_TEXT_BYTES:
        return await run_in_import_thread(call_in_subprocess, parse_content)
    return await run_in_import_thread(parse_content)
