import os
import subprocess
import sys

import pytest

from dev.database import DatabaseSetupError, prepare_database
from dev.settings import SERVER_DIRECTORY


# As a host, the empty tmp_path is a socket directory without a server.
@pytest.mark.parametrize("url_template", ["postgresql:///cropkin?host={}", "malformed"])
@pytest.mark.parametrize("command", ["dev.serve --prepare-only", "benchmarks", "benchmarks.load"])
def test_unusable_database_url_gives_one_line_and_exit_code_1(tmp_path, command, url_template):
    environment = os.environ | {"DATABASE_URL": url_template.format(tmp_path)}

    process = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    [line] = (process.stdout + process.stderr).splitlines()
    assert (process.returncode, "DATABASE_URL" in line) == (1, True)


@pytest.mark.parametrize(
    "url_template",
    [
        "postgresql://grower:s3cret@/cropkin?host={}",
        "postgresql:///cropkin?host={}&password=s3cret",
    ],
)
def test_setup_error_names_the_setting_without_its_password(tmp_path, url_template):
    with pytest.raises(DatabaseSetupError, match="DATABASE_URL") as error_info:
        prepare_database(url_template.format(tmp_path))

    assert "s3cret" not in str(error_info.value)
