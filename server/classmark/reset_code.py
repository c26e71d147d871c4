"""Prints a one-time password reset code for an account."""

import sys
from argparse import ArgumentParser

from classmark.accounts.reset_codes import issue_code_for_email
from classmark.core.errors import NotFoundError
from classmark.core.services import run_with_services


def main() -> None:
    parser = ArgumentParser(prog="python -m classmark.reset_code", description=__doc__)
    parser.add_argument("email", help="the email address of the account")
    email = parser.parse_args().email
    try:
        issued = run_with_services(lambda services: issue_code_for_email(services, email))
    except NotFoundError as error:
        sys.exit(str(error))
    sys.stdout.write(f"{issued.code} (valid once, until {issued.expires_at:%Y-%m-%d %H:%M} UTC)\n")


if __name__ == "__main__":
    main()
