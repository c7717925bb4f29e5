from app.export_openapi import OPENAPI_PATH, render_openapi


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run: python -m app.export_openapi"
