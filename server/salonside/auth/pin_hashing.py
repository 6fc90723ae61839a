"""PIN hashes: bcrypt over HMAC(PIN_PEPPER, PIN).

There are only 10,000 PINs, so a leaked database would reveal all of them without the pepper.
"""

import hmac

import anyio
import bcrypt

from salonside.core.settings import Settings


def _apply_pepper(settings: Settings, pin: str) -> bytes:
    pepper = settings.pin_pepper.get_secret_value().encode()
    return hmac.new(pepper, pin.encode(), "sha256").hexdigest().encode()


async def hash_pin(settings: Settings, pin: str) -> str:
    salt = bcrypt.gensalt(settings.pin_hash_rounds)
    pin_hash = await anyio.to_thread.run_sync(bcrypt.hashpw, _apply_pepper(settings, pin), salt)
    return pin_hash.decode()


async def is_pin_correct(settings: Settings, pin: str, pin_hash: str) -> bool:
    peppered_pin = _apply_pepper(settings, pin)
    return await anyio.to_thread.run_sync(bcrypt.checkpw, peppered_pin, pin_hash.encode())
