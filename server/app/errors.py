class OperatorError(Exception):
    """Refused input or configuration. Commands print the message without a traceback."""
