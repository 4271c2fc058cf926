import pytest

from dev.app import build_dev_settings, create_dev_app
from dev.fakes import Fakes


@pytest.fixture
def settings(settings):
    return build_dev_settings(settings.database_url, settings.public_base_url, settings.smtp)


@pytest.fixture
def app(context, clock, mailbox, push_sender, signing_keys):
    app = create_dev_app(context.settings, Fakes(clock, mailbox, push_sender, signing_keys))
    app.state.context = context
    return app
