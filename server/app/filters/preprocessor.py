"""Evaluates `!#if`, `!#else` and `!#endif` for Safari on a phone."""

import ast
import re
from collections.abc import Iterator

from app.errors import OperatorError
from app.sources import FilterList

TRUE_TOKENS = frozenset({"true", "env_safari", "env_mobile"})
IF_DIRECTIVE = re.compile(r"!#if\b(.*)")
MAX_CONDITION_LENGTH = 500


def evaluate_node(node: ast.expr) -> bool:
    match node:
        case ast.Name(id=token):
            return token in TRUE_TOKENS
        case ast.UnaryOp(op=ast.Not(), operand=operand):
            return not evaluate_node(operand)
        case ast.BoolOp(op=ast.And(), values=values):
            return all(map(evaluate_node, values))
        case ast.BoolOp(op=ast.Or(), values=values):
            return any(map(evaluate_node, values))
    raise SyntaxError("unsupported expression")


def evaluate_condition(condition: str) -> bool:
    """Parses condition with Python's grammar, which has the same precedence. Runs no code."""
    if len(condition) > MAX_CONDITION_LENGTH:
        raise SyntaxError(f"longer than MAX_CONDITION_LENGTH={MAX_CONDITION_LENGTH}")
    expression = condition.replace("&&", " and ").replace("||", " or ").replace("!", " not ")
    return evaluate_node(ast.parse(expression.strip(), mode="eval").body)


def mark_active_lines(filter_list: FilterList) -> Iterator[tuple[str, bool]]:
    """Yields each line that is not a conditional directive, and whether its branch is active."""
    branches: list[bool] = []
    for line in filter_list.lines:
        if directive := IF_DIRECTIVE.match(line):
            try:
                branches.append(evaluate_condition(directive[1]))
            except SyntaxError as error:
                raise OperatorError(
                    f"source={filter_list.name!r}: invalid directive {line[:100]!r}: {error.msg}"
                ) from error
        elif branches and line.startswith("!#else"):
            branches[-1] = not branches[-1]
        elif branches and line.startswith("!#endif"):
            branches.pop()
        else:
            yield line, all(branches)
    if branches:
        raise OperatorError(f"source={filter_list.name!r}: !#if without !#endif; is it truncated?")
