import json
import subprocess
import sys


def test_prints_the_openapi_document_without_settings():
    output = subprocess.check_output([sys.executable, "-m", "nawe.openapi"], env={"PYTHONUTF8": "1"})
    assert json.loads(output)["paths"]["/auth/sessions"]["post"]["operationId"] == "create_session"
