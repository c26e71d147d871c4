"""Add media files and cover downloads"""

import sqlalchemy as sa
from alembic import op

revision: str = "0003"
down_revision: str | None = "0002"


def upgrade() -> None:
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("school_id", sa.Uuid(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_landscape", sa.Boolean(), nullable=False),
        sa.Column("is_stored", sa.Boolean(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["school_id"],
            ["schools.id"],
            name=op.f("fk_media_files_school_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_index(
        op.f("ix_media_files_school_id_created_at"),
        "media_files",
        ["school_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "cover_downloads",
        sa.Column("book_id", sa.Uuid(), nullable=False),
        sa.Column("isbn", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "due_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["book_id"], ["books.id"], name=op.f("fk_cover_downloads_book_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("book_id", "isbn", name=op.f("pk_cover_downloads")),
    )
    op.create_index(op.f("ix_cover_downloads_due_at"), "cover_downloads", ["due_at"], unique=False)
    op.create_index(
        op.f("ix_books_cover_media_id"),
        "books",
        ["cover_media_id"],
        unique=False,
        postgresql_where="cover_media_id IS NOT NULL",
    )
    op.create_index(
        "ix_books_lookup_pending",
        "books",
        ["school_id"],
        unique=False,
        postgresql_where="is_lookup_pending",
    )


def downgrade() -> None:
    op.drop_index(
        "ix_books_lookup_pending", table_name="books", postgresql_where="is_lookup_pending"
    )
    op.drop_index(
        op.f("ix_books_cover_media_id"),
        table_name="books",
        postgresql_where="cover_media_id IS NOT NULL",
    )
    op.drop_index(op.f("ix_cover_downloads_due_at"), table_name="cover_downloads")
    op.drop_table("cover_downloads")
    op.drop_index(op.f("ix_media_files_school_id_created_at"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_owner_id"), table_name="media_files")
    op.drop_table("media_files")
