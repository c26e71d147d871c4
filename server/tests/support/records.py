def create_plan(owner, **values):
    """Creates a plan, with a new class and subject unless `values` names them."""
    values.setdefault("classId", owner.create("classes")["id"])
    values.setdefault("subjectId", owner.create("subjects")["id"])
    return owner.create("plans", **values)


def create_slot(admin, **values):
    """Creates a Monday period that starts after every slot that earlier calls created."""
    hour = 8 + len(admin.get("/slots").json()["items"])
    return admin.create("slots", **{"start": f"{hour:02}:00", "end": f"{hour:02}:45", **values})


def create_entry(admin, **values):
    """Creates an entry, with a new slot, class and subject unless `values` names them."""
    if "slotId" not in values:
        values["slotId"] = create_slot(admin)["id"]
    for field, resource in {"classId": "classes", "subjectId": "subjects"}.items():
        if field not in values:
            values[field] = admin.create(resource)["id"]
    values.setdefault("teacherId", admin.user_id)
    return admin.create("entries", **values)
