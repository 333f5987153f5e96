import gc

# At Python 3.11's default threshold of 700, garbage collection takes a third of the startup time.
gc.set_threshold(10_000)
