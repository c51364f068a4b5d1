from dev.seed.demo import Demo


def seed_schedule(demo: Demo) -> None:
    pass
