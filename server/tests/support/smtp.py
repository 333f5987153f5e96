"""A loopback SMTP server that keeps what it receives."""

import email
import email.policy
from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer
from threading import Thread

from lapel.mail.jobs import send_due_mail


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].upper()
            if command == b"QUIT":
                self.wfile.write(b"221 closing\r\n")
                return
            if command == b"DATA":
                self.wfile.write(b"354 continue\r\n")
                self.server.messages.append(self.read_message())
            self.wfile.write(b"250 ok\r\n")

    def read_message(self):
        lines = [line.removeprefix(b".") for line in iter(self.rfile.readline, b".\r\n")]
        return email.message_from_bytes(b"".join(lines), policy=email.policy.default)


@contextmanager
def run_smtp_server(port=0):
    with ThreadingTCPServer(("127.0.0.1", port), SmtpHandler) as server:
        server.messages = []
        server.url = f"smtp://127.0.0.1:{server.server_address[1]}"
        Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
        try:
            yield server
        finally:
            server.shutdown()


class Inbox:
    def __init__(self, smtp_server, context):
        self.smtp_server = smtp_server
        self.context = context

    async def fetch_messages(self, recipient):
        """Send all due mail, and return every message that `recipient` has received."""
        await send_due_mail(self.context)
        return [message for message in self.smtp_server.messages if message["To"] == recipient]


def get_text(message):
    return message.get_body(["plain"]).get_content()


def get_html(message):
    return message.get_body(["html"]).get_content()
