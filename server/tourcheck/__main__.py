from tourcheck.cli import main

main()
