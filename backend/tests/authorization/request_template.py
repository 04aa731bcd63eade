import json
import re
from dataclasses import dataclass
from string import Template

PATH_PARAMETER = re.compile(r"\$\w+|\{\w+\}")
UPLOADED_FILE = ("voters.csv", b"Voter ID,Last name\n1001,Abbott\n")


def build_route_key(method, path):
    """Return "GET /voters/*" for both "/voters/$voter_id" and "/voters/{voter_id}"."""
    return f"{method.upper()} {PATH_PARAMETER.sub('*', path)}"


@dataclass(frozen=True)
class RequestTemplate:
    """A valid request, with `$name` placeholders for the keys of `Scenario.values`."""

    method: str
    url: str
    body: dict | None = None
    # Whether `body` is sent as multipart form fields, together with UPLOADED_FILE.
    is_upload: bool = False
    # The placeholder that only narrows a list, so that a foreign value gives no 404.
    filter_placeholder: str | None = None
    # The errorCode that an admitted caller gets, if the request cannot be made to succeed.
    admitted_error_code: str | None = None

    def __str__(self):
        return f"{self.method} {self.url}"

    def get_route_key(self):
        return build_route_key(self.method, self.url.partition("?")[0])

    def list_field_names(self):
        """Return the names of the query parameters and the body fields."""
        return [*re.findall(r"[?&](\w+)=", self.url), *(self.body or {})]

    def list_id_placeholders(self):
        return [name for name in self._build_template().get_identifiers() if name.endswith("_id")]

    def send_request(self, client, *, values, token):
        url, body = json.loads(self._build_template().substitute(values))
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        content = (
            {"data": body, "files": {"file": UPLOADED_FILE}} if self.is_upload else {"json": body}
        )
        return client.request(self.method, url, headers=headers, **content)

    def _build_template(self):
        return Template(json.dumps([self.url, self.body]))
