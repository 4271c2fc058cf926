from hypothesis import HealthCheck, Phase, given, seed, settings


def check_property(*, max_examples, **strategies):
    """Return a decorator that runs a test on seeded examples, which share its pytest fixtures."""
    configure = settings(
        max_examples=max_examples,
        deadline=None,
        database=None,
        # Shrinking would repeat every request of a failing test hundreds of times.
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
    )
    return lambda test_function: seed(12)(configure(given(**strategies)(test_function)))
