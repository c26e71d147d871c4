from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from fastapi.testclient import TestClient

PASSWORD = "correct horse"

DEFAULT_VALUES = {
    "schools": {"name": "Riverside", "termStart": "2027-01-04", "weekDays": [1, 2, 3, 4, 5]},
    "invites": {"role": "teacher"},
    "classes": {"name": "4B", "gradeLevel": "4"},
    "subjects": {"name": "English", "colour": "#4F46E5"},
    "students": {"name": "Amara Okafor"},
    "books": {"title": "Matilda"},
    "tags": {
        "templateId": "book-label",
        "targetType": "book",
        "targetLabel": "Matilda",
        "codeType": "qr",
        "codeValue": "T-1a2b3c4d",
    },
    "plans": {"title": "Fractions", "date": "2027-01-11", "durationMin": 45},
    "slots": {"day": 1, "start": "08:00", "end": "08:45", "kind": "period"},
    "entries": {},
    "events": {"type": "scan", "at": "2027-01-11T09:00:00Z"},
}


def create_id():
    return str(uuid4())


def format_time(**offset):
    """Formats the current time, moved by timedelta keywords."""
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def build_edit(resource, **values):
    return {"id": create_id(), **DEFAULT_VALUES[resource], **values}


@dataclass
class ApiUser:
    client: TestClient
    email: str
    token: str
    user_id: str
    school_id: str | None = None

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def put(self, path, body):
        return self.request("PUT", path, json=body)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def delete(self, path, **params):
        return self.request("DELETE", path, params=params)

    def save(self, resource, **values):
        """Sends a new record and returns the response."""
        edit = build_edit(resource, **values)
        return self.put(f"/{resource}/{edit['id']}", edit)

    def create(self, resource, **values):
        """Creates a record and returns it. It is dated an hour ago, so that edits can follow."""
        values.setdefault("updatedAt", format_time(hours=-1))
        return self.save(resource, **values).raise_for_status().json()

    def update(self, resource, record, *, edited_at=None, **changes):
        """Sends `changes` as the app does and returns the response."""
        edit = {**record, **changes, "updatedAt": edited_at, "changedFields": list(changes)}
        return self.put(f"/{resource}/{record['id']}", edit)

    def read(self, resource, record):
        return self.get(f"/{resource}/{record['id']}").raise_for_status().json()

    def pull(self, **params):
        return self.get("/sync", **params).raise_for_status().json()


def sign_up(client):
    email = f"{uuid4().hex}@school.example"
    body = {"email": email, "password": PASSWORD, "displayName": "Maya Hart"}
    grant = client.post("/auth/signup", json=body).raise_for_status().json()
    return ApiUser(client, email, grant["token"], grant["userId"])


def sign_in(user, password=PASSWORD):
    """Starts another session, as a second device does, and returns the response."""
    return user.client.post("/auth/signin", json={"email": user.email, "password": password})


def open_second_session(user):
    return replace(user, token=sign_in(user).raise_for_status().json()["token"])


def set_role(admin, user, role):
    member = admin.get(f"/members/{user.user_id}").json()
    admin.update("members", member, role=role).raise_for_status()


def create_school(client, **values):
    user = sign_up(client)
    user.school_id = user.create("schools", **values)["id"]
    return user


def join_school(client, admin, role):
    user = sign_up(client)
    invite = admin.create("invites", role=role)
    user.post("/invites/redeem", {"code": invite["code"]}).raise_for_status()
    user.school_id = admin.school_id
    return user
