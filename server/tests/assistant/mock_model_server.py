"""A loopback mock of the chat-completions protocol."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Event

EMPTY_OUTPUT = {
    "intent": "sales",
    "refusal_reason": None,
    "date_range": None,
    "baseline_range": None,
    "names": [],
    "product_scope": None,
    "metric": None,
    "ranking": None,
    "qualifiers": [],
}


class ChatCompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_path = self.path
        self.server.request_body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.on_request()
        if self.server.is_unresponsive:
            self.server.shutdown_event.wait()
            return
        message = {"role": "assistant", "content": self.server.content}
        choice = {"index": 0, "message": message, "finish_reason": "stop"}
        self.send_response(self.server.status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(json.dumps({"object": "chat.completion", "choices": [choice]}).encode())


class MockModelServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), ChatCompletionHandler)
        self.status_code = 200
        self.is_unresponsive = False
        self.on_request = lambda: None
        self.shutdown_event = Event()
        self.set_output()

    def set_output(self, **fields):
        self.content = json.dumps(EMPTY_OUTPUT | fields)
