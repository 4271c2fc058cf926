import pytest

from tests.requests import join_squad

BANK_DETAILS = {
    "accountName": "Alexandra Doyle",
    "sortCode": "040004",
    "accountNumber": "31926819",
    "iban": "GB82WEST12345698765432",
}
PUSH_TOKEN_BODY = {"platform": "ios", "token": "device-push-token"}


def find_secrets(log_text, *secrets):
    return [secret for secret in secrets if secret in log_text]


async def test_sign_in_logs_no_credential(
    player_client, player, mail_server, wait_for_emails, wait_for_log
):
    await player_client.post("/auth/email/start", json={"email": player.email})
    [email] = await wait_for_emails(player)
    code = email.subject.split()[0]

    response = await player_client.post(
        "/auth/email/verify", json={"email": player.email, "code": code}
    )

    log_text = await wait_for_log("/auth/email/verify")
    assert find_secrets(log_text, code, response.json()["token"], player.email) == []


async def test_link_request_logs_no_secret_path(player_client, squad, fixture, wait_for_log):
    await player_client.post(f"/g/{fixture.guest_token}/claim", follow_redirects=True)
    await player_client.get(f"/join/{squad.invite_code}")
    await join_squad(player_client, squad)

    log_text = await wait_for_log("/invites/")
    assert find_secrets(log_text, fixture.guest_token, squad.invite_code) == []


@pytest.mark.parametrize(
    ("table_name", "method", "path", "body"),
    [
        ("payment_details", "PUT", "/squads/{squad.id}/payment-details", BANK_DETAILS),
        ("squads", "PATCH", "/squads/{squad.id}", {"name": "Friday Fives"}),
        ("fixtures", "PATCH", "/fixtures/{fixture.id}", {"feePence": 600}),
        ("auth_sessions", "PUT", "/me/push-token", PUSH_TOKEN_BODY),
    ],
)
async def test_failed_statement_logs_no_row_value(
    organiser_client,
    squad,
    fixture,
    add_check_constraint,
    wait_for_log,
    table_name,
    method,
    path,
    body,
):
    async with add_check_constraint(table_name, "false"):
        await organiser_client.request(method, path.format(squad=squad, fixture=fixture), json=body)

    log_text = await wait_for_log("CheckViolationError")
    tokens = [squad.invite_code, fixture.guest_token, PUSH_TOKEN_BODY["token"]]
    assert find_secrets(log_text, *tokens, *BANK_DETAILS.values()) == []


async def test_failed_job_logs_no_row_value(factory, fixture, add_check_constraint, wait_for_log):
    async with add_check_constraint("fixtures", "next_reminder_at = created_at"):
        await factory.update_row(fixture, next_reminder_at=fixture.created_at)
        log_text = await wait_for_log("CheckViolationError")

    assert find_secrets(log_text, fixture.guest_token) == []
