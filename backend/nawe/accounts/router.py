"""Routes of sign-in, restore, the profile, contacts, the vault key and deletion."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Body

from nawe.accounts import deletion, profile, restoration, sign_in, user_data, vault_keys
from nawe.accounts.authentication import BearerToken, CurrentCaller, CurrentUser, identify_token
from nawe.accounts.schemas import (
    MAX_CONTACT_COUNT,
    AccountResponse,
    AccountUpdate,
    Contact,
    ContactResponse,
    DataExportResponse,
    DeletionRequest,
    RestorationRequest,
    RestorationResponse,
    SessionRequest,
    SessionResponse,
    VaultKeyRequest,
    VerificationCodeRequest,
)
from nawe.dependencies import ClientAddress, CurrentRuntime, DbSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/verification-codes", status_code=HTTPStatus.ACCEPTED)
async def send_verification_code(
    request: VerificationCodeRequest, client_address: ClientAddress, runtime: CurrentRuntime, db: DbSession
) -> None:
    await sign_in.send_verification_code(
        runtime, db, phone=request.phone, language=request.language, client_address=client_address
    )


@router.post("/auth/sessions")
async def create_session(request: SessionRequest, runtime: CurrentRuntime, db: DbSession) -> SessionResponse:
    """Start a new, empty account."""
    return SessionResponse(
        token=await sign_in.create_account(runtime, db, phone=request.phone, code=request.code)
    )


@router.delete("/auth/sessions/current", status_code=HTTPStatus.NO_CONTENT)
async def delete_session(token: BearerToken, runtime: CurrentRuntime, db: DbSession) -> None:
    """Sign out. Idempotent."""
    await deletion.end_session(db, await identify_token(runtime, db, token))


@router.post("/auth/restorations")
async def restore_account(
    request: RestorationRequest, caller: CurrentCaller, runtime: CurrentRuntime, db: DbSession
) -> RestorationResponse:
    """Move an account to the caller's phone and number, and cancel its pending deletion. Idempotent."""
    return await restoration.restore_account(runtime, db, caller, request)


@router.get("/account")
async def get_account(user: CurrentUser) -> AccountResponse:
    return AccountResponse.model_validate(user)


@router.patch("/account")
async def update_account(update: AccountUpdate, user: CurrentUser) -> AccountResponse:
    profile.update_profile(user, update)
    return AccountResponse.model_validate(user)


@router.get("/account/export")
async def export_account(user: CurrentUser, runtime: CurrentRuntime, db: DbSession) -> DataExportResponse:
    return await user_data.export_account(runtime, db, user)


@router.post("/account/deletion", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(
    request: DeletionRequest, token: BearerToken, runtime: CurrentRuntime, db: DbSession
) -> None:
    """Revoke every session now and purge the account after 14 days. Idempotent."""
    await deletion.request_deletion(runtime, db, await identify_token(runtime, db, token), request.pin_proof)


@router.get("/contacts")
async def list_contacts(user: CurrentUser, db: DbSession) -> list[ContactResponse]:
    return await profile.list_contacts(db, user.id)


@router.put("/contacts")
async def replace_contacts(
    contacts: Annotated[list[Contact], Body(max_length=MAX_CONTACT_COUNT)], user: CurrentUser, db: DbSession
) -> list[ContactResponse]:
    await profile.replace_contacts(db, user.id, contacts)
    return await profile.list_contacts(db, user.id)


@router.put("/vault/key", status_code=HTTPStatus.NO_CONTENT)
async def save_vault_key(
    request: VaultKeyRequest, user: CurrentUser, runtime: CurrentRuntime, db: DbSession
) -> None:
    """Register the wrapped key, or replace it after a change of PIN or recovery code. Idempotent."""
    await vault_keys.save_vault_key(runtime, db, user, request)
