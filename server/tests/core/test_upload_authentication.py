import pytest


@pytest.mark.parametrize("path", ["/media", "/imports"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
async def test_body_of_an_unauthenticated_upload_is_not_read(anonymous_client, path, headers):
    sent_chunks = []

    async def stream_chunks():
        sent_chunks.append(b"--boundary--\r\n")
        yield sent_chunks[0]

    response = await anonymous_client.post(
        path,
        content=stream_chunks(),
        headers=headers | {"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (response.status_code, sent_chunks) == (401, [])
