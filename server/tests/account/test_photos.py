from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.salon import read_json


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_JPEG = encode_image(Image.new("RGB", (40, 30), "red"), "JPEG")


async def put_photo(person, content):
    return await person.client.put("/me/photo", files={"photo": ("photo.jpg", content)})


async def upload_and_open(person, content):
    photo_url = read_json(await put_photo(person, content))["photoUrl"]
    return Image.open(BytesIO((await person.client.get(photo_url)).content))


async def test_large_photo_is_scaled_down(employee):
    photo = await upload_and_open(employee, encode_image(Image.new("RGB", (4032, 3024)), "JPEG"))

    assert photo.size == (640, 480)


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (40, 30), (0, 0)),
        (2, (40, 30), (39, 0)),
        (3, (40, 30), (39, 29)),
        (4, (40, 30), (0, 29)),
        (5, (30, 40), (0, 0)),
        (6, (30, 40), (29, 0)),
        (7, (30, 40), (29, 39)),
        (8, (30, 40), (0, 39)),
    ],
)
async def test_exif_orientation_is_applied(employee, orientation, expected_size, expected_corner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    image = Image.new("RGB", (40, 30), "black")
    image.paste("white", (0, 0, 10, 10))

    photo = await upload_and_open(employee, encode_image(image, "JPEG", exif=exif))

    assert photo.size == expected_size
    assert photo.convert("L").getpixel(expected_corner) > 200


async def test_mistyped_exif_tag_does_not_prevent_rotation(employee):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    # Renumbers the Make tag (0x010F) as ImageWidth (0x0100), whose value must be an integer.
    mistyped_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x00")

    content = encode_image(Image.new("RGB", (40, 30)), "JPEG", exif=mistyped_exif)

    assert (await upload_and_open(employee, content)).size == (30, 40)


async def test_metadata_is_removed(employee):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    content = encode_image(Image.new("RGB", (40, 30)), "JPEG", exif=exif, comment="At home")

    photo = await upload_and_open(employee, content)

    assert {"exif", "comment"} & set(photo.info) == set()


async def test_transparent_png_gets_a_white_background(employee):
    content = encode_image(Image.new("RGBA", (40, 40), (0, 0, 0, 0)), "PNG")

    assert (await upload_and_open(employee, content)).getpixel((20, 20)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("RGB", "WEBP")]
)
async def test_other_usual_encodings_become_jpeg(employee, mode, image_format):
    photo = await upload_and_open(employee, encode_image(Image.new(mode, (40, 30)), image_format))

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


@pytest.mark.parametrize("content", [b"", b"not an image", SMALL_JPEG[:300]])
async def test_unreadable_upload_keeps_the_current_photo(employee, content):
    photo_url = read_json(await put_photo(employee, SMALL_JPEG))["photoUrl"]

    response = await put_photo(employee, content)

    assert (response.status_code, response.json()["code"]) == (422, "photo_unreadable")
    assert (await employee.client.get(photo_url)).status_code == 200


async def test_photo_over_50_megapixels_is_refused(employee):
    response = await put_photo(employee, encode_image(Image.new("1", (10_000, 5_001)), "PNG"))

    assert (response.status_code, response.json()["code"]) == (422, "photo_resolution_too_high")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413), (10**6, 413)])
async def test_photo_may_have_up_to_10_megabytes(employee, extra_bytes, expected_status):
    content = SMALL_JPEG.ljust(10 * 1024 * 1024 + extra_bytes, b"\0")

    assert (await put_photo(employee, content)).status_code == expected_status


async def test_colleague_can_load_the_photo(manager, employee):
    photo_url = read_json(await put_photo(manager, SMALL_JPEG))["photoUrl"]

    assert (await employee.client.get(photo_url)).headers["content-type"] == "image/jpeg"


async def test_photo_may_be_cached_by_the_phone(employee):
    photo_url = read_json(await put_photo(employee, SMALL_JPEG))["photoUrl"]

    response = await employee.client.get(photo_url)

    assert response.headers["cache-control"] == "private, max-age=604800, immutable"


async def test_another_store_cannot_load_the_photo(employee, other_salon):
    photo_url = read_json(await put_photo(employee, SMALL_JPEG))["photoUrl"]

    assert (await other_salon.manager.client.get(photo_url)).status_code == 404


async def test_removed_photo_is_no_longer_served(employee):
    photo_url = read_json(await put_photo(employee, SMALL_JPEG))["photoUrl"]

    assert read_json(await employee.client.delete("/me/photo"))["photoUrl"] is None
    assert (await employee.client.get(photo_url)).status_code == 404
