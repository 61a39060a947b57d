"""Password hashing. Each call takes about 0.25 s of CPU: hold no database connection over it."""

from passlib.context import CryptContext

# Plain bcrypt raises for passwords over 72 bytes.
_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return _context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """For an unknown email, pass None: the result is False and takes as long as a real check."""
    return _context.verify(password, password_hash)
