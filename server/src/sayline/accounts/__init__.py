"""Users, login sessions, password reset and the storage quota."""
