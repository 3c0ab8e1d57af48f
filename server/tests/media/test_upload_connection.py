from cropkin.media import service
from cropkin.media.images import encode_photo_sizes


async def test_encoding_holds_no_database_connection(grower, session_factory, monkeypatch):
    pool = session_factory.kw["bind"].pool
    expected_count = pool.checkedout()
    connection_counts = []

    def encode_and_count_connections(file):
        connection_counts.append(pool.checkedout())
        return encode_photo_sizes(file)

    monkeypatch.setattr(service, "encode_photo_sizes", encode_and_count_connections)

    await grower.upload_photo()

    assert connection_counts == [expected_count]
