import traceback


def format_traceback(error: BaseException) -> str:
    """Return the frames and types of error and its causes.

    Messages are omitted, because those of PostgreSQL and pydantic quote the values of a row.
    """
    cause = error.__cause__ or error.__context__
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [cause]
    cause_texts = [format_traceback(cause) for cause in causes if cause is not None]
    type_line = f"{type(error).__module__}.{type(error).__qualname__}\n"
    return "".join([*cause_texts, *traceback.format_tb(error.__traceback__), type_line])
