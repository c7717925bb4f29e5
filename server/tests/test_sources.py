import gzip
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from app.errors import OperatorError
from app.sources import MAX_LIST_BYTES, decode_list, read_list


@pytest.fixture
def serve_response():
    """Returns a function that serves one response on loopback and returns its host and port."""
    servers = []

    def start_server(body, status_code=200, headers=None):
        class Handler(BaseHTTPRequestHandler):
            def do_GET(self):
                self.send_response(status_code)
                for name, value in {"Content-Length": len(body), **(headers or {})}.items():
                    self.send_header(name, value)
                self.end_headers()
                self.wfile.write(body)

        server = HTTPServer(("127.0.0.1", 0), Handler)
        servers.append(server)
        Thread(target=server.handle_request, daemon=True).start()
        return f"127.0.0.1:{server.server_port}"

    yield start_server
    for server in servers:
        server.server_close()


@pytest.mark.parametrize(
    "content", [b"\xef\xbb\xbfa\nb", b"a\r\nb\r\n", b"a\rb", b"\n a \n\n\tb\n", b"a\n\xef\xbb\xbfb"]
)
def test_reads_a_saved_variant_like_a_clean_list(content):
    assert decode_list("list.txt", content).lines == ["a", "b"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "empty"),
        (b"\xef\xbb\xbf \r\n", "empty"),
        (b"\n<!DOCTYPE html>\n<title>502</title>\nads.example", "HTML"),
        ("||a.example^".encode("utf-16"), "UTF-8"),
    ],
)
def test_refuses_content_that_is_not_a_list(content, message):
    with pytest.raises(OperatorError, match=message):
        decode_list("list.txt", content)


def test_refuses_an_oversized_file(tmp_path):
    path = tmp_path / "list.txt"
    path.write_bytes(b"a" * (MAX_LIST_BYTES + 1))

    with pytest.raises(OperatorError, match="MAX_LIST_BYTES"):
        read_list(str(path))


def test_refuses_a_missing_file(tmp_path):
    with pytest.raises(OperatorError, match=r"missing\.txt.*cannot be read"):
        read_list(str(tmp_path / "missing.txt"))


def test_downloads_a_list(serve_response):
    address = serve_response(b"||a.example^")

    assert read_list(f"http://{address}/list.txt").lines == ["||a.example^"]


def test_name_of_a_download_omits_credentials(serve_response):
    address = serve_response(b"||a.example^")

    filter_list = read_list(f"http://user:secret@{address}/list.txt?token=secret")

    assert filter_list.name == f"http://{address}/list.txt"


def test_refuses_an_error_status(serve_response):
    with pytest.raises(OperatorError, match="status_code=503"):
        read_list(f"http://{serve_response(b'Unavailable', 503)}/")


def test_refuses_a_truncated_download(serve_response):
    address = serve_response(b"||a.example^\n||b", headers={"Content-Length": 1000})

    with pytest.raises(OperatorError, match="cannot be read"):
        read_list(f"http://{address}/")


def test_refuses_a_download_that_is_oversized_once_decompressed(serve_response):
    body = gzip.compress(b"a" * (MAX_LIST_BYTES + 1))
    address = serve_response(body, headers={"Content-Encoding": "gzip"})

    with pytest.raises(OperatorError, match="MAX_LIST_BYTES"):
        read_list(f"http://{address}/")
