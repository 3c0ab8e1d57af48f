from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.factories import build_jpeg
from tests.responses import get_error, get_field_errors

MAX_PHOTO_BYTES = 20 * 1024 * 1024


def encode_image(image, image_format, **save_options):
    buffer = BytesIO()
    image.save(buffer, image_format, **save_options)
    return buffer.getvalue()


def build_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Camera"
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (48.0, 6.0, 0.0)}
    return exif.tobytes()


async def upload_files(grower, *contents):
    return await grower.post("/media", files=[("files", ("photo.jpg", item)) for item in contents])


async def download_image(grower, url, **params):
    return Image.open(BytesIO((await grower.get(url, params=params)).content))


async def test_urls_follow_the_order_of_6_files(grower):
    widths = [10, 20, 30, 40, 50, 60]

    response = await upload_files(grower, *[build_jpeg((width, 10)) for width in widths])

    assert [(await download_image(grower, url)).width for url in response.json()["urls"]] == widths


async def test_exif_orientation_is_applied(grower):
    url = await grower.upload_photo(build_jpeg((400, 300), exif=build_camera_exif()))

    assert (await download_image(grower, url)).size == (300, 400)


async def test_exif_tag_of_the_incorrect_type_does_not_prevent_rotation(grower):
    # Renumbers Make, a string, as XResolution, which is defined as a rational.
    exif = build_camera_exif().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    url = await grower.upload_photo(build_jpeg((400, 300), exif=exif))

    assert (await download_image(grower, url)).size == (300, 400)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize(
    "exif",
    [
        build_camera_exif()[:12],
        build_camera_exif().replace(b"\x01\x12\x00\x03\x00", b"\x01\x12\x00\x03\x07"),
    ],
    ids=["truncated header", "orientation count past the end"],
)
async def test_photo_with_unreadable_exif_is_stored_unrotated(grower, image_format, exif):
    url = await grower.upload_photo(
        encode_image(Image.new("RGB", (40, 30)), image_format, exif=exif)
    )

    assert (await download_image(grower, url)).size == (40, 30)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_metadata_is_removed(grower, size):
    jpeg = build_jpeg(exif=build_camera_exif(), comment="Home", xmp=b"<x/>", icc_profile=b"icc")

    image = await download_image(grower, await grower.upload_photo(jpeg), size=size)

    assert [segment_name for segment_name, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(("size", "expected"), [("full", (2048, 1024)), ("thumbnail", (1024, 512))])
async def test_large_photo_is_scaled_down(grower, size, expected):
    url = await grower.upload_photo(build_jpeg((4200, 2100)))

    assert (await download_image(grower, url, size=size)).size == expected


@pytest.mark.parametrize("width", [8, 9_000])
@pytest.mark.parametrize(
    ("image_format", "mode", "color", "expected_rgb"),
    [
        ("JPEG", "L", 128, (128, 128, 128)),
        ("JPEG", "CMYK", (0, 255, 255, 0), (255, 0, 0)),
        ("PNG", "RGBA", (0, 0, 0, 0), (255, 255, 255)),
        ("PNG", "LA", (64, 255), (64, 64, 64)),
        ("PNG", "P", (0, 0, 255), (0, 0, 255)),
        ("PNG", "1", 0, (0, 0, 0)),
        ("PNG", "I;16", 32_768, (128, 128, 128)),
        ("WEBP", "RGB", (0, 128, 0), (0, 128, 0)),
    ],
)
async def test_color_mode_converts_to_rgb(grower, width, image_format, mode, color, expected_rgb):
    url = await grower.upload_photo(encode_image(Image.new(mode, (width, 8), color), image_format))

    image = await download_image(grower, url)

    assert image.getpixel((0, 0)) == pytest.approx(expected_rgb, abs=4)


async def test_mpo_photo_keeps_its_first_frame(grower):
    first_frame, second_frame = Image.new("RGB", (40, 30)), Image.new("RGB", (8, 8))
    mpo = encode_image(first_frame, "MPO", save_all=True, append_images=[second_frame])

    image = await download_image(grower, await grower.upload_photo(mpo))

    assert (image.format, image.size) == ("JPEG", (40, 30))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg/>", id="SVG"),
        pytest.param(encode_image(Image.new("RGB", (8, 8)), "TIFF"), id="TIFF"),
        pytest.param(build_jpeg()[:100], id="truncated JPEG header"),
        pytest.param(build_jpeg()[:-500], id="truncated JPEG data"),
        pytest.param(encode_image(Image.linear_gradient("L"), "PNG")[:-100], id="truncated PNG"),
    ],
)
async def test_unreadable_file_is_refused(grower, content):
    assert get_error(await upload_files(grower, content)) == (422, "invalid_photo")


@pytest.mark.parametrize("height", [6_001, 20_000])
async def test_photo_over_60_megapixels_is_refused(grower, height):
    png = encode_image(Image.new("1", (10_000, height)), "PNG")

    assert get_error(await upload_files(grower, png)) == (422, "photo_too_large")


async def test_photo_of_20_megabytes_is_accepted(grower):
    response = await upload_files(grower, build_jpeg().ljust(MAX_PHOTO_BYTES))

    assert response.status_code == 201


async def test_photo_over_20_megabytes_is_refused(grower):
    response = await upload_files(grower, build_jpeg().ljust(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (422, "photo_too_large")


@pytest.mark.parametrize(("file_count", "expected_code"), [(0, "missing"), (7, "too_long")])
async def test_file_count_outside_1_to_6_is_refused(grower, file_count, expected_code):
    response = await upload_files(grower, *[build_jpeg()] * file_count)

    assert get_field_errors(response) == {"files": expected_code}


async def test_one_invalid_file_stores_none(grower, settings):
    await upload_files(grower, build_jpeg(), b"text")

    assert not (settings.media_directory / str(grower.user.id)).exists()


async def test_malformed_multipart_body_is_a_bad_request(grower):
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = await grower.post("/media", content=b"not multipart", headers=headers)

    assert get_error(response) == (400, "bad_request")
