// A page is light unless it says otherwise.
