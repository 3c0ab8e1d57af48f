import pytest

from cropkin.cli import main


@pytest.fixture
def get_exit_message(monkeypatch):
    def run_migrate(database_url):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.argv", ["cli", "migrate"])
        with pytest.raises(SystemExit) as exit_info:
            main()
        return str(exit_info.value)

    return run_migrate


def test_missing_database_url_is_named(get_exit_message):
    assert get_exit_message("") == "DATABASE_URL: Field required"


def test_unreachable_database_gives_one_line(get_exit_message, tmp_path):
    # As a host, the empty tmp_path is a socket directory without a server.
    [line] = get_exit_message(f"postgresql:///cropkin?host={tmp_path}").splitlines()

    assert line.startswith("Database error: connection")


@pytest.mark.parametrize(
    "url_template",
    [
        "postgresql://grower:a@s3cret@/cropkin?host={}",
        "postgresql://grower:s3cret/cropkin?host={}",
        "grower:s3cret",
    ],
)
def test_malformed_database_url_is_not_quoted(get_exit_message, tmp_path, url_template):
    assert get_exit_message(url_template.format(tmp_path)) == (
        "DATABASE_URL is malformed; "
        "expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE, percent-encoded"
    )
