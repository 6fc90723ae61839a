"""Turns a typed query into an answer, with the functions that serve the other screens."""
