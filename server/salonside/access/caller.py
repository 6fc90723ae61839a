from dataclasses import dataclass
from uuid import UUID

from salonside.core.errors import ForbiddenError
from salonside.core.row_security import AccessScope, DatabaseRole
from salonside.core.store_profile import StoreProfile
from salonside.models.users import Role


@dataclass(frozen=True)
class Caller:
    """The signed-in user of a request."""

    id: UUID
    role: Role
    login_session_id: UUID
    store: StoreProfile

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER

    @property
    def access_scope(self) -> AccessScope:
        database_role = DatabaseRole.MANAGER if self.is_manager else DatabaseRole.EMPLOYEE
        return AccessScope(database_role, self.store.id, self.id)

    def require_access_to_user(self, user_id: UUID) -> None:
        if not self.is_manager and user_id != self.id:
            raise ForbiddenError(f"An employee cannot access the records of user {user_id}")
