from sayline.errors import ApiError, ConflictError, RequestTooLargeError


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = "unsupported_file_type"


class FileTooLargeError(RequestTooLargeError):
    code = "file_too_large"


class UploadOffsetMismatchError(ConflictError):
    code = "upload_offset_mismatch"


class UploadExpiredError(ApiError):
    status_code = 410
    code = "upload_expired"
