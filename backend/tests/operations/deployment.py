"""deploy/nginx.conf in front of two `nawe serve` processes, all on loopback ports."""

import asyncio
import os
import shutil
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path

from nawe_dev.processes import find_free_ports, wait_for_port
from tests.support.environment import create_environment

NGINX_CONFIGURATION_PATH = Path(__file__).parents[3] / "deploy" / "nginx.conf"


class Deployment:
    def __init__(self, settings, directory):
        self.proxy_port, *self.api_ports = find_free_ports(3)
        self.url = f"https://127.0.0.1:{self.proxy_port}"
        self.certificate_path = directory / "fullchain.pem"
        self._directory = directory
        self._environment = os.environ | create_environment(settings) | {"PUBLIC_URL": self.url}
        self._processes = {}

    def read_log(self, name):
        return (self._directory / name).read_text()

    async def start_api(self, port):
        await self._start_process(port, "api.log", sys.executable, "-m", "nawe", "serve", "--port", str(port))

    async def start_proxy(self):
        self._create_certificate()
        path = self._directory / "nginx.conf"
        path.write_text(self._render_configuration())
        nginx = shutil.which("nginx") or "/usr/sbin/nginx"
        await self._start_process(
            self.proxy_port, "error.log", nginx, "-c", path, "-e", "stderr", "-g", "daemon off;"
        )

    async def stop_process(self, port):
        process = self._processes.pop(port)
        process.terminate()
        await asyncio.to_thread(process.wait)

    async def stop_all(self):
        await asyncio.gather(*map(self.stop_process, list(self._processes)))

    async def _start_process(self, port, log_name, *command):
        with (self._directory / log_name).open("a") as log_file:
            self._processes[port] = subprocess.Popen(command, env=self._environment, stderr=log_file)
        await asyncio.to_thread(wait_for_port, port, self._processes[port])

    def _create_certificate(self):
        options = "-x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=nawe-test"
        files = "-keyout privkey.pem -out fullchain.pem"
        command = f"openssl req {options} -addext subjectAltName=IP:127.0.0.1 {files}"
        subprocess.run(command.split(), cwd=self._directory, check=True, capture_output=True)

    def _render_configuration(self):
        """Change only addresses, paths and process limits."""
        temporary_paths = "".join(
            f"{module}_temp_path {self._directory}/{module};"
            for module in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
        )
        replacements = {
            "listen 443": f"listen 127.0.0.1:{self.proxy_port}",
            "127.0.0.1:8001": f"127.0.0.1:{self.api_ports[0]}",
            "127.0.0.1:8002": f"127.0.0.1:{self.api_ports[1]}",
            "/etc/nawe/tls": str(self._directory),
            "/var/log/nginx": str(self._directory),
            "/run/nginx.pid": str(self._directory / "nginx.pid"),
            "worker_processes auto": "worker_processes 1",
            "worker_rlimit_nofile 65536;": "",
            "http {": f"http {{ {temporary_paths}",
        }
        configuration = NGINX_CONFIGURATION_PATH.read_text()
        for old_text, new_text in replacements.items():
            assert old_text in configuration
            configuration = configuration.replace(old_text, new_text)
        return configuration


@asynccontextmanager
async def run_deployment(settings, directory):
    deployment = Deployment(settings, directory)
    try:
        await asyncio.gather(deployment.start_proxy(), *map(deployment.start_api, deployment.api_ports))
        yield deployment
    finally:
        await deployment.stop_all()
