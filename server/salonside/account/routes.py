from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from salonside.access.dependencies import CallerDep
from salonside.access.people import get_user
from salonside.account import deletion, photos, profile
from salonside.account.schemas import PinChange, ProfileUpdate
from salonside.auth.schemas import UserRead
from salonside.core.dependencies import ContextDep, SessionDep

router = APIRouter(tags=["account"])


class PhotoResponse(Response):
    media_type = "image/jpeg"


@router.get("/me")
async def get_profile(session: SessionDep, caller: CallerDep) -> UserRead:
    return UserRead.model_validate(await get_user(session, caller.store.id, caller.id))


@router.patch("/me")
async def update_profile(session: SessionDep, caller: CallerDep, body: ProfileUpdate) -> UserRead:
    return UserRead.model_validate(await profile.update_profile(session, caller, body))


@router.delete("/me", status_code=204)
async def delete_account(session: SessionDep, caller: CallerDep) -> None:
    await deletion.delete_account(session, caller)


@router.post("/me/pin", status_code=204)
async def change_pin(
    session: SessionDep, context: ContextDep, caller: CallerDep, body: PinChange
) -> None:
    await profile.change_pin(session, context.settings, caller, body)


@router.put("/me/photo")
async def save_photo(session: SessionDep, caller: CallerDep, photo: UploadFile) -> UserRead:
    user = await photos.save_photo(session, caller, photo.file, photo.size or 0)
    return UserRead.model_validate(user)


@router.delete("/me/photo")
async def remove_photo(session: SessionDep, caller: CallerDep) -> UserRead:
    return UserRead.model_validate(await photos.remove_photo(session, caller))


@router.get("/photos/{photo_id}", response_class=PhotoResponse)
async def get_photo(session: SessionDep, caller: CallerDep, photo_id: UUID) -> PhotoResponse:
    content = await photos.get_photo_content(session, caller.store.id, photo_id)
    # A new photo gets a new id, so the content behind an id never changes.
    return PhotoResponse(content, headers={"Cache-Control": "private, max-age=604800, immutable"})
