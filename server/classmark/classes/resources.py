from typing import ClassVar

from classmark.classes.models import ClassGroup, Student, Subject
from classmark.classes.schemas import ClassRecord, StudentRecord, SubjectRecord
from classmark.core.database import Row
from classmark.schools.models import Member
from classmark.sync.resource import Resource
from classmark.sync.transaction import WriteTransaction
from classmark.tags.models import Tag


class ClassResource(Resource):
    model = ClassGroup
    record_schema = ClassRecord
    references: ClassVar = {"teacher_ids": Member}

    async def detach_dependents(self, transaction: WriteTransaction, stored: Row) -> None:
        await transaction.delete_rows(Student, Student.class_id == stored["id"])
        await transaction.update_rows(Tag, Tag.class_id == stored["id"], class_id=None)


class SubjectResource(Resource):
    model = Subject
    record_schema = SubjectRecord


class StudentResource(Resource):
    model = Student
    record_schema = StudentRecord
    references: ClassVar = {"class_id": ClassGroup}


CLASSES = ClassResource()
SUBJECTS = SubjectResource()
STUDENTS = StudentResource()
