from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.media import JPEG, create_media, encode_image, upload

pytestmark = pytest.mark.usefixtures("storage")


def upload_and_download(user, content):
    media = create_media(user, content)
    return Image.open(BytesIO(user.get(f"/media/{media['id']}").content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_location_is_removed(admin, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    image = upload_and_download(admin, encode_image(image_format, exif=exif))

    assert dict(image.getexif()) == {}


def test_rotated_photo_is_stored_upright(admin):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = upload_and_download(admin, encode_image("JPEG", size=(6, 4), exif=exif))

    assert image.size == (4, 6)


def test_large_photo_is_scaled_down(admin):
    assert upload_and_download(admin, encode_image("JPEG", size=(3000, 4000))).size == (675, 900)


def test_image_with_too_many_pixels_is_refused(admin):
    assert upload(admin, encode_image("PNG", size=(5001, 5000))).status_code == 413


def test_damaged_image_is_refused(admin):
    assert upload(admin, JPEG[:40]).json()["code"] == "unsupported_media_type"
