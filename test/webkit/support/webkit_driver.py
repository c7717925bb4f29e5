"""Drives one WebKitGTK view. Reads JSON commands from stdin and writes JSON lines to stdout.

Run it with the system Python, which has the GObject bindings. It exits when stdin closes.
"""

import json
import sys
import threading
from pathlib import Path
from urllib.parse import urlsplit

import gi

gi.require_versions({"Gtk": "3.0", "WebKit2": "4.1"})
from gi.repository import GLib, Gtk, WebKit2  # noqa: E402

BRIDGE_SOURCE = """window.ReactNativeWebView = {
  postMessage: data => window.webkit.messageHandlers.bridge.postMessage(String(data)),
};"""


def write_line(**fields):
    print(json.dumps(fields), flush=True)


class Reply:
    """The result of one command."""

    def __init__(self, command_id):
        self.command_id = command_id

    def resolve(self, result=None):
        write_line(id=self.command_id, result=result)

    def reject(self, message):
        write_line(id=self.command_id, error=message)

    def create_callback(self, finish):
        """Returns a GAsyncReadyCallback that resolves to `finish(async_result)`."""

        def on_ready(_source, async_result):
            try:
                self.resolve(finish(async_result))
            except GLib.Error as error:
                self.reject(error.message)

        return on_ready


class Driver:
    """Each public method is a command, and settles its `reply` exactly once."""

    def __init__(self, proxy_url, store_directory):
        self.context = WebKit2.WebContext.new_ephemeral()
        data_manager = self.context.get_website_data_manager()
        data_manager.set_network_proxy_settings(
            WebKit2.NetworkProxyMode.CUSTOM, WebKit2.NetworkProxySettings.new(proxy_url, None)
        )
        data_manager.set_tls_errors_policy(WebKit2.TLSErrorsPolicy.IGNORE)
        # Without a cache, every request that WebKit allows reaches the proxy's log.
        self.context.set_cache_model(WebKit2.CacheModel.DOCUMENT_VIEWER)
        self.store = WebKit2.UserContentFilterStore.new(store_directory)
        self.compiled_lists = {}
        self.active_lists = []
        self.excepted_sites = []
        self.window = self.view = self.manager = self.load_reply = None

    def open_view(self, reply, user_scripts, is_javascript_enabled, width, height):
        if self.window:
            self.window.destroy()
        self.manager = WebKit2.UserContentManager()
        self.manager.register_script_message_handler("bridge")
        self.manager.connect(
            "script-message-received::bridge",
            lambda _manager, result: write_line(message=result.get_js_value().to_string()),
        )
        for source in [BRIDGE_SOURCE, *user_scripts]:
            self.manager.add_script(
                WebKit2.UserScript(
                    source,
                    WebKit2.UserContentInjectedFrames.TOP_FRAME,
                    WebKit2.UserScriptInjectionTime.START,
                )
            )
        self.view = WebKit2.WebView(web_context=self.context, user_content_manager=self.manager)
        # Like `allowsContentJavaScript` on iOS, this stops the page's scripts but not the app's.
        self.view.get_settings().set_enable_javascript_markup(is_javascript_enabled)
        self.view.get_settings().set_javascript_can_open_windows_automatically(True)
        self.view.connect("create", self._on_create)
        self.view.connect("decide-policy", self._on_decide_policy)
        self.view.connect("load-changed", self._on_load_changed)
        self.view.connect("load-failed", self._on_load_failed)
        self.window = Gtk.Window(default_width=width, default_height=height)
        self.window.add(self.view)
        self.window.show_all()
        reply.resolve()

    def load_url(self, reply, url):
        self.load_reply = reply
        self._attach_rule_lists(url)
        self.view.load_uri(url)

    def load_html(self, reply, html, base_url=None):
        self.load_reply = reply
        self._attach_rule_lists(base_url or "")
        self.view.load_html(html, base_url)

    def evaluate_script(self, reply, source):
        def finish(async_result):
            value = self.view.call_async_javascript_function_finish(async_result)
            return json.loads(value.to_json(0) or "null")

        # Unlike `evaluate_javascript`, a function call awaits a returned promise.
        self.view.call_async_javascript_function(
            source, -1, None, None, None, None, reply.create_callback(finish)
        )

    def run_script(self, reply, source):
        def finish(async_result):
            self.view.evaluate_javascript_finish(async_result)

        # The final `null` replaces a completion value that WebKit might refuse to serialise.
        self.view.evaluate_javascript(
            f"{source}\n;null", -1, None, None, None, reply.create_callback(finish)
        )

    def compile_rule_list(self, reply, identifier, path):
        def finish(async_result):
            self.compiled_lists[identifier] = self.store.save_finish(async_result)

        source = GLib.Bytes.new(Path(path).read_bytes())
        self.store.save(identifier, source, None, reply.create_callback(finish))

    def activate_rule_lists(self, reply, identifiers):
        has_every_list = all(identifier in self.compiled_lists for identifier in identifiers)
        if has_every_list:
            self.active_lists = [self.compiled_lists[identifier] for identifier in identifiers]
        reply.resolve(has_every_list)

    def remove_other_rule_lists(self, reply, identifiers):
        for identifier in self.compiled_lists.keys() - set(identifiers):
            del self.compiled_lists[identifier]
            self.store.remove(identifier, None, None)
        reply.resolve()

    def set_excepted_sites(self, reply, sites):
        self.excepted_sites = sites
        reply.resolve()

    def _attach_rule_lists(self, url):
        host = (urlsplit(url).hostname or "").removesuffix(".")
        self.manager.remove_all_filters()
        if not any(host == site or host.endswith(f".{site}") for site in self.excepted_sites):
            for rule_list in self.active_lists:
                self.manager.add_filter(rule_list)

    def _on_decide_policy(self, _view, decision, decision_type):
        # WebKitGTK does not name the target frame. A child frame's load has the type OTHER, so
        # that type is left to `load_url`; links, reloads and their redirects are handled here.
        if decision_type == WebKit2.PolicyDecisionType.NAVIGATION_ACTION:
            action = decision.get_navigation_action()
            if action.get_navigation_type() != WebKit2.NavigationType.OTHER:
                self._attach_rule_lists(action.get_request().get_uri())
        return False

    def _on_create(self, _view, action):
        """Reports a new window as a message, and does not open it."""
        write_line(message=f"window {action.get_request().get_uri()}")

    def _on_load_changed(self, _view, event):
        if event == WebKit2.LoadEvent.FINISHED and self.load_reply:
            self.load_reply.resolve()
            self.load_reply = None

    def _on_load_failed(self, _view, _event, url, error):
        if self.load_reply:
            self.load_reply.reject(f"url={url!r}: {error.message}")
            self.load_reply = None
        return True


def run_command(driver, command):
    reply = Reply(command["id"])
    try:
        getattr(driver, command["name"])(reply, **command["parameters"])
    except Exception as error:
        reply.reject(repr(error))


def read_commands(driver):
    for line in sys.stdin:
        GLib.idle_add(run_command, driver, json.loads(line))
    GLib.idle_add(Gtk.main_quit)


if __name__ == "__main__":
    threading.Thread(target=read_commands, args=[Driver(*sys.argv[1:])], daemon=True).start()
    Gtk.main()
