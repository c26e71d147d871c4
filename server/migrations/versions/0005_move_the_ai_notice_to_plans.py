"""Move the AI notice to plans"""

import sqlalchemy as sa
from alembic import op

revision: str = "0005"
down_revision: str | None = "0004"


def upgrade() -> None:
    op.add_column("plans", sa.Column("ai_notice", sa.Text(), nullable=True))
    op.drop_column("plan_generations", "notice")


def downgrade() -> None:
    op.add_column("plan_generations", sa.Column("notice", sa.Text(), nullable=True))
    op.drop_column("plans", "ai_notice")
