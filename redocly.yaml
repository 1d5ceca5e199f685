telemetry: off
