# The child process of an export runs this file under another name, and needs none of the API.
if __name__ == "__main__":
    from dev.cli import main

    main()
