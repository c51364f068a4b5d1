from takeboard.core.errors import InvalidInputError, TooLargeError
from takeboard.imports.parsing.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT


class UnreadableFileError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("import_unreadable", "The file is not CSV, TSV, XLSX, Markdown or plain text.")


class UnclosedQuoteError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("import_unclosed_quote", "A quoted cell has no closing quotation mark.")


class EmptyFileError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("import_empty", "The file has no shot rows.")


class FileTooLargeError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("body_too_large", f"The file's content exceeds {MAX_FILE_BYTES} bytes.")


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("import_too_many_rows", f"The file has more than {MAX_ROW_COUNT} rows.")


class TooManyColumnsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__("import_too_many_columns", f"The file has more than {MAX_COLUMN_COUNT} columns.")
