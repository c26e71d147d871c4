def create_plan(owner, **values):
    """Creates a plan, with a new class and subject unless `values` names them."""
    values.setdefault("classId", owner.create("classes")["id"])
    values.setdefault("subjectId", owner.create("subjects")["id"])
    return owner.create("plans", **values)


def create_entry(admin, **values):
    """Creates an entry, with a new slot, class and subject unless `values` names them."""
    for field, resource in {
        "slotId": "slots",
        "classId": "classes",
        "subjectId": "subjects",
    }.items():
        if field not in values:
            values[field] = admin.create(resource)["id"]
    values.setdefault("teacherId", admin.user_id)
    return admin.create("entries", **values)
