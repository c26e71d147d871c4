"""The status that each kind of caller gets from each route. A new route needs a row here.

A path names a record of the school. Where records have an owner, it is the teacher.
"""

from typing import NamedTuple


class Statuses(NamedTuple):
    admin: int
    teacher: int
    librarian: int
    outsider: int
    """The administrator of another school."""
    non_member: int
    anonymous: int


PUBLIC = Statuses(200, 200, 200, 200, 200, 200)
ANY_USER = Statuses(200, 200, 200, 200, 200, 401)
ANY_USER_NO_CONTENT = Statuses(204, 204, 204, 204, 204, 401)
# The route acts on the caller's own school, so an outsider succeeds too.
ANY_MEMBER = Statuses(200, 200, 200, 200, 403, 401)
ANY_ADMIN = Statuses(200, 403, 403, 200, 403, 401)
# The test server has no such service, so 503 means that the caller passed the access check.
ANY_MEMBER_UNCONFIGURED = Statuses(503, 503, 503, 503, 403, 401)
SCHOOL_MEMBERS = Statuses(200, 200, 200, 404, 403, 401)
SCHOOL_ADMINS = Statuses(200, 403, 403, 404, 403, 401)
HIDDEN_FROM_NON_ADMINS = Statuses(200, 404, 404, 404, 403, 401)
OWNER_AND_ADMINS = Statuses(200, 200, 404, 404, 403, 401)
OWNER_WRITES = Statuses(403, 200, 404, 404, 403, 401)
ENTRY_WRITES = Statuses(200, 403, 404, 404, 403, 401)
SELF_AND_ADMINS = Statuses(200, 200, 403, 404, 403, 401)

# A batch route's status is that of its one record.
MATRIX = {
    "GET /health": PUBLIC,
    "POST /auth/signup": Statuses(201, 201, 201, 201, 201, 201),
    "POST /auth/signin": PUBLIC,
    "POST /auth/reset-password": PUBLIC,
    "POST /auth/signout": ANY_USER_NO_CONTENT,
    "GET /me": ANY_USER,
    "GET /me/export": ANY_USER,
    "PUT /me/password": ANY_USER_NO_CONTENT,
    "DELETE /me": Statuses(409, 204, 204, 409, 204, 401),
    "GET /sync": ANY_MEMBER,
    "WS /ws": ANY_MEMBER,
    "GET /schools": ANY_MEMBER,
    "GET /schools/{school_id}": SCHOOL_MEMBERS,
    "PUT /schools/{school_id}": Statuses(200, 403, 403, 404, 404, 401),
    "DELETE /schools/{school_id}": SCHOOL_ADMINS,
    "GET /members": ANY_MEMBER,
    "GET /members/{member_id}": SCHOOL_MEMBERS,
    "PUT /members/{member_id}": SELF_AND_ADMINS,
    "DELETE /members/{member_id}": SELF_AND_ADMINS,
    "POST /members/{member_id}/reset-code": SCHOOL_ADMINS,
    "GET /invites": ANY_MEMBER,
    "GET /invites/{invite_id}": HIDDEN_FROM_NON_ADMINS,
    "PUT /invites/{invite_id}": HIDDEN_FROM_NON_ADMINS,
    "DELETE /invites/{invite_id}": HIDDEN_FROM_NON_ADMINS,
    "POST /invites/redeem": Statuses(409, 409, 409, 409, 200, 401),
    "GET /classes": ANY_MEMBER,
    "GET /classes/{class_id}": SCHOOL_MEMBERS,
    "PUT /classes/{class_id}": SCHOOL_MEMBERS,
    "DELETE /classes/{class_id}": SCHOOL_MEMBERS,
    "GET /subjects": ANY_MEMBER,
    "GET /subjects/{subject_id}": SCHOOL_MEMBERS,
    "PUT /subjects/{subject_id}": SCHOOL_MEMBERS,
    "DELETE /subjects/{subject_id}": SCHOOL_MEMBERS,
    "GET /students": ANY_MEMBER,
    "PUT /students": SCHOOL_MEMBERS,
    "GET /students/{student_id}": SCHOOL_MEMBERS,
    "PUT /students/{student_id}": SCHOOL_MEMBERS,
    "DELETE /students/{student_id}": SCHOOL_MEMBERS,
    "GET /books": ANY_MEMBER,
    "PUT /books": SCHOOL_MEMBERS,
    "GET /books/export": ANY_MEMBER,
    "POST /books/import": ANY_MEMBER,
    "GET /books/{book_id}": SCHOOL_MEMBERS,
    "PUT /books/{book_id}": SCHOOL_MEMBERS,
    "DELETE /books/{book_id}": SCHOOL_MEMBERS,
    "POST /books/{book_id}/copies": SCHOOL_MEMBERS,
    "GET /isbn/{isbn}": ANY_MEMBER_UNCONFIGURED,
    "GET /tags": ANY_MEMBER,
    "PUT /tags": SCHOOL_MEMBERS,
    "GET /tags/{tag_id}": SCHOOL_MEMBERS,
    "PUT /tags/{tag_id}": SCHOOL_MEMBERS,
    "DELETE /tags/{tag_id}": SCHOOL_MEMBERS,
    "GET /plans": ANY_MEMBER,
    "GET /plans/quota": ANY_MEMBER,
    "POST /plans/generate": ANY_MEMBER_UNCONFIGURED,
    "DELETE /plans/generate/{plan_id}": Statuses(204, 204, 204, 204, 403, 401),
    "GET /plans/{plan_id}": OWNER_AND_ADMINS,
    "PUT /plans/{plan_id}": OWNER_WRITES,
    "DELETE /plans/{plan_id}": OWNER_WRITES,
    "GET /slots": ANY_MEMBER,
    "POST /slots/regenerate": ANY_ADMIN,
    "GET /slots/{slot_id}": SCHOOL_MEMBERS,
    "PUT /slots/{slot_id}": SCHOOL_ADMINS,
    "DELETE /slots/{slot_id}": SCHOOL_ADMINS,
    "GET /entries": ANY_MEMBER,
    "PUT /entries": ENTRY_WRITES,
    "GET /entries/{entry_id}": OWNER_AND_ADMINS,
    "PUT /entries/{entry_id}": ENTRY_WRITES,
    "DELETE /entries/{entry_id}": ENTRY_WRITES,
    "GET /events": ANY_MEMBER,
    "GET /events/summary": ANY_MEMBER,
    "PUT /events": OWNER_WRITES,
    "GET /events/{event_id}": OWNER_AND_ADMINS,
    "PUT /events/{event_id}": OWNER_WRITES,
    "DELETE /events/{event_id}": OWNER_WRITES,
    "GET /media": ANY_MEMBER,
    "POST /media": ANY_MEMBER,
    "GET /media/{media_id}": Statuses(404, 200, 404, 404, 403, 401),
}
