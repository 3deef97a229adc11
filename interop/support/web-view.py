"""Hosts a page in WebKitGTK as react-native-webview does on iOS: web-view.py PAGE DATA_FOLDER.

Each line of input is a script to run in the page, and each line of output a message that the page posted.
"""

import sys
import threading
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

page, data_folder = sys.argv[1:]

content = WebKit2.UserContentManager()
content.register_script_message_handler("app")
content.connect("script-message-received::app", lambda _, sent: print(sent.get_js_value().to_string(), flush=True))
content.add_script(
    WebKit2.UserScript(
        "window.ReactNativeWebView = { postMessage: (text) => webkit.messageHandlers.app.postMessage(text) };",
        WebKit2.UserContentInjectedFrames.TOP_FRAME,
        WebKit2.UserScriptInjectionTime.START,
    )
)
storage = WebKit2.WebsiteDataManager(base_data_directory=data_folder, base_cache_directory=data_folder)
view = WebKit2.WebView(
    web_context=WebKit2.WebContext.new_with_website_data_manager(storage),
    user_content_manager=content,
)
window = Gtk.Window(child=view)
window.show_all()
view.load_html(Path(page).read_text(), "https://localhost/")


def run_scripts():
    for script in sys.stdin:
        GLib.idle_add(view.evaluate_javascript, script, -1)
    GLib.idle_add(Gtk.main_quit)


threading.Thread(target=run_scripts).start()
Gtk.main()
