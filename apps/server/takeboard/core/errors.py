"""Refusals raised by services. The API maps each class to an HTTP status; the app maps `code` to a message."""


class DomainError(Exception):
    # True commits the request's transaction although the response is an error.
    keeps_writes = False

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class InvalidInputError(DomainError):
    pass


class ForbiddenError(DomainError):
    pass


class NotFoundError(DomainError):
    pass


class ConflictError(DomainError):
    """The current state refuses the request, for example at a limit."""


class TooLargeError(DomainError):
    pass


class RateLimitError(DomainError):
    pass


class UnavailableError(DomainError):
    pass
