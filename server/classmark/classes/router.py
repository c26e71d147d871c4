from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from classmark.accounts.access import CurrentMember
from classmark.classes import service
from classmark.classes.resources import CLASSES, STUDENTS, SUBJECTS
from classmark.classes.schemas import (
    ClassEdit,
    ClassRecord,
    SavedClass,
    SavedStudent,
    SavedSubject,
    StudentEdit,
    StudentRecord,
    SubjectEdit,
    SubjectRecord,
)
from classmark.sync import records
from classmark.sync.schemas import Batch, BatchResult, Deletion, Page, PageRequest

ReassignTo = Annotated[UUID | None, Query(alias="reassignTo")]

router = APIRouter(tags=["classes"])


@router.get("/classes")
async def list_classes(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[ClassRecord]:
    return await records.list_records(context, CLASSES, page, ClassRecord)


@router.get("/classes/{class_id}")
async def get_class(context: CurrentMember, class_id: UUID) -> ClassRecord:
    return await records.get_record(context, CLASSES, class_id, ClassRecord)


@router.put("/classes/{class_id}")
async def save_class(context: CurrentMember, class_id: UUID, edit: ClassEdit) -> SavedClass:
    return await records.save_record(context, CLASSES, class_id, edit, SavedClass)


@router.delete("/classes/{class_id}")
async def delete_class(
    context: CurrentMember, class_id: UUID, reassign_to: ReassignTo = None
) -> Deletion:
    return await service.delete_grouping_record(
        context, service.CLASS_GROUPING, class_id, reassign_to
    )


@router.get("/subjects")
async def list_subjects(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[SubjectRecord]:
    return await records.list_records(context, SUBJECTS, page, SubjectRecord)


@router.get("/subjects/{subject_id}")
async def get_subject(context: CurrentMember, subject_id: UUID) -> SubjectRecord:
    return await records.get_record(context, SUBJECTS, subject_id, SubjectRecord)


@router.put("/subjects/{subject_id}")
async def save_subject(context: CurrentMember, subject_id: UUID, edit: SubjectEdit) -> SavedSubject:
    return await records.save_record(context, SUBJECTS, subject_id, edit, SavedSubject)


@router.delete("/subjects/{subject_id}")
async def delete_subject(
    context: CurrentMember, subject_id: UUID, reassign_to: ReassignTo = None
) -> Deletion:
    return await service.delete_grouping_record(
        context, service.SUBJECT_GROUPING, subject_id, reassign_to
    )


@router.get("/students")
async def list_students(
    context: CurrentMember, page: Annotated[PageRequest, Query()]
) -> Page[StudentRecord]:
    return await records.list_records(context, STUDENTS, page, StudentRecord)


@router.get("/students/{student_id}")
async def get_student(context: CurrentMember, student_id: UUID) -> StudentRecord:
    return await records.get_record(context, STUDENTS, student_id, StudentRecord)


@router.put("/students/{student_id}")
async def save_student(context: CurrentMember, student_id: UUID, edit: StudentEdit) -> SavedStudent:
    return await records.save_record(context, STUDENTS, student_id, edit, SavedStudent)


@router.put("/students")
async def save_students(
    context: CurrentMember, edits: Batch[StudentEdit]
) -> list[BatchResult[SavedStudent]]:
    return await records.save_batch(context, STUDENTS, edits, SavedStudent)


@router.delete("/students/{student_id}")
async def delete_student(context: CurrentMember, student_id: UUID) -> Deletion:
    return await records.delete_record(context, STUDENTS, student_id)
