"""A loopback SMTP server with just enough of the protocol for smtplib."""

import base64
import socketserver
import threading
from contextlib import contextmanager, suppress
from dataclasses import dataclass

SMTP_USERNAME = "salonside"
SMTP_PASSWORD = "smtp-password"


@dataclass(frozen=True)
class Delivery:
    is_encrypted: bool
    username: str | None


class SmtpHandler(socketserver.BaseRequestHandler):
    def handle(self):
        self.username = None
        self.is_encrypted = False
        self.server.connection_count += 1
        self.server.is_responsive.wait()
        # The client hangs up when it rejects the certificate or times out.
        with suppress(OSError):
            if self.server.tls_mode == "implicit":
                self.start_tls()
            self.send_reply("220 localhost")
            while line := self.read_line():
                self.run_command(*line.split())
        self.request.close()

    def run_command(self, command, *arguments):
        self.server.commands.append(command.upper())
        match command.upper():
            case "EHLO":
                offers_starttls = self.server.tls_mode == "starttls" and not self.is_encrypted
                extensions = "250-STARTTLS\r\n" if offers_starttls else ""
                self.send_reply(f"250-localhost\r\n{extensions}250 AUTH PLAIN")
            case "STARTTLS":
                self.send_reply("220 Ready")
                self.start_tls()
            case "AUTH":
                self.check_login(arguments[1])
            case "RCPT" if "refused" in arguments[0]:
                self.send_reply(f"550 No mailbox {arguments[0]}")
            case "DATA":
                self.receive_message()
            case "QUIT":
                self.send_reply("221 Closing")
            case _:
                self.send_reply("250 OK")

    def check_login(self, encoded_credentials):
        _, username, password = base64.b64decode(encoded_credentials).decode().split("\0")
        is_valid = (username, password) == (SMTP_USERNAME, SMTP_PASSWORD)
        self.username = username if is_valid else None
        self.send_reply("235 Accepted" if is_valid else "535 Rejected")

    def receive_message(self):
        self.send_reply("354 Continue")
        while self.read_line() not in (".\r\n", ""):
            pass
        self.server.deliveries.append(Delivery(self.is_encrypted, self.username))
        self.send_reply("250 Queued")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.is_encrypted = True

    def read_line(self):
        with self.request.makefile("rb", buffering=0) as stream:
            return stream.readline().decode()

    def send_reply(self, reply):
        self.request.sendall(f"{reply}\r\n".encode())


class SmtpServer(socketserver.ThreadingTCPServer):
    """Clear `is_responsive` to accept connections and send nothing until it is set again."""

    request_queue_size = 64

    def __init__(self, tls_mode, tls_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.tls_mode = tls_mode
        self.tls_context = tls_context
        self.connection_count = 0
        self.commands = []
        self.deliveries = []
        self.is_responsive = threading.Event()
        self.is_responsive.set()


@contextmanager
def run_smtp_server(tls_mode="none", tls_context=None):
    with SmtpServer(tls_mode, tls_context) as server:
        threading.Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.is_responsive.set()
            server.shutdown()
